from celery import shared_task

from saltbush.auth.codes import delete_expired_codes
from saltbush.auth.sessions import delete_expired_sessions
from saltbush.database import db


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    db.session.commit()
