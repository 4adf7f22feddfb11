"""The pages that list, create, edit, preview and delete articles and reminders."""

# Flask-WTF has no type annotations.
# mypy: allow-untyped-calls

from http import HTTPStatus
from typing import Any

from flask import Blueprint, abort, flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from saltbush.admin.authentication import require_editor
from saltbush.admin.content_kinds import CONTENT_KINDS, ContentKind
from saltbush.admin.forms.base import ContentForm, RevisionForm, get_form_status
from saltbush.content import editing
from saltbush.content.models import ContentRow, ContentStatus
from saltbush.database import db
from saltbush.events import Event, publish_event

PAGE_SIZE = 25
# Above the API's limit, so that an over-long article gets a field error and keeps its text.
MAX_FORM_BYTES = 2 * 1024 * 1024

blueprint = Blueprint("items", __name__, url_prefix=f"/<any({','.join(CONTENT_KINDS)}):kind>")
blueprint.before_request(require_editor)


@blueprint.before_request
def increase_form_size_limit() -> None:
    """Registered after `require_editor`, so that only an editor can submit a large body."""
    request.max_content_length = request.max_form_memory_size = MAX_FORM_BYTES


@blueprint.url_value_preprocessor
def resolve_kind(_endpoint: str | None, values: dict[str, Any] | None) -> None:
    if values:
        values["kind"] = CONTENT_KINDS[values["kind"]]


@blueprint.get("")
def list_items(kind: ContentKind) -> ResponseReturnValue:
    filters = kind.filter_form(request.args)
    if not filters.validate():
        abort(HTTPStatus.NOT_FOUND)
    statement = editing.select_items(kind.model, **filters.get_active_values())
    page = db.paginate(statement.order_by(*kind.order), page=filters.page.data, per_page=PAGE_SIZE)
    return render_template(f"admin/{kind.name}/list.html", kind=kind, filters=filters, page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def create_item(kind: ContentKind) -> ResponseReturnValue:
    form = kind.create_form()
    if not form.validate_on_submit():
        return _render_form(kind, form), get_form_status(form)
    items = [editing.create_item(kind.model, values, g.editor.email) for values in form.get_rows()]
    _commit_change(items, previous_status=ContentStatus.DRAFT)
    if len(items) > 1:
        return redirect(url_for(".list_items", kind=kind.name, search=items[0].title))
    return redirect(url_for(".edit_item", kind=kind.name, item_id=items[0].id))


@blueprint.route("/<item_id>", methods=["GET", "POST"])
def edit_item(kind: ContentKind, item_id: str) -> ResponseReturnValue:
    item = _get_item(kind, item_id)
    stored_form = kind.edit_form.create_from_item(item)
    if request.method != "POST":
        return _render_form(kind, stored_form, item=item)
    form = kind.edit_form()
    if not form.validate():
        return _render_form(kind, form, item=item), get_form_status(form)
    if form.detect_conflict(item):
        differences = stored_form.list_values_differing_from(form)
        page = _render_form(kind, form, item=item, conflicting_values=differences)
        return page, HTTPStatus.CONFLICT
    previous_status = item.status
    [values] = form.get_rows()
    editing.update_item(item, values, g.editor.email)
    _commit_change([item], previous_status)
    return redirect(url_for(".edit_item", kind=kind.name, item_id=item.id))


@blueprint.route("/<item_id>/delete", methods=["GET", "POST"])
def delete_item(kind: ContentKind, item_id: str) -> ResponseReturnValue:
    item = _get_item(kind, item_id)
    form = RevisionForm(revision=item.revision.hex)
    context = {"kind": kind, "item": item, "form": form}
    if not form.validate_on_submit():
        return render_template("admin/delete.html", **context), get_form_status(form)
    if form.detect_conflict(item):
        page = render_template("admin/delete.html", has_conflict=True, **context)
        return page, HTTPStatus.CONFLICT
    previous_status = item.status
    editing.update_item(item, {"status": ContentStatus.DELETED}, g.editor.email)
    _commit_change([item], previous_status)
    return redirect(url_for(".list_items", kind=kind.name))


@blueprint.post("/preview")
def preview_item(kind: ContentKind) -> str:
    """Render the preview of an unsaved form, which may be incomplete. Nothing is stored."""
    form = kind.create_form()
    if not form["csrf_token"].validate(form):
        abort(HTTPStatus.BAD_REQUEST)
    return render_template(f"admin/{kind.name}/preview.html", form=form)


def _get_item(kind: ContentKind, item_id: str) -> ContentRow:
    # The lock makes the revision check and the write that follows it atomic.
    item = editing.find_item(kind.model, item_id, lock=request.method == "POST")
    return item or abort(HTTPStatus.NOT_FOUND)


def _render_form(kind: ContentKind, form: ContentForm[Any], **context: object) -> str:
    return render_template(f"admin/{kind.name}/form.html", kind=kind, form=form, **context)


def _commit_change(items: list[ContentRow], previous_status: ContentStatus) -> None:
    """Commit, notify open apps unless only a draft changed, and confirm it to the editor."""
    db.session.commit()
    if ContentStatus.PUBLISHED in (previous_status, items[0].status):
        publish_event(Event.CONTENT_CHANGED)
    flash(_describe_change(items, previous_status), "accent")


def _describe_change(items: list[ContentRow], previous_status: ContentStatus) -> str:
    subject = f"“{items[0].title}”" + (f" for {len(items)} regions" if len(items) > 1 else "")
    match previous_status, items[0].status:
        case _, ContentStatus.DELETED:
            return f"Deleted {subject}."
        case _, ContentStatus.PUBLISHED:
            return f"Published {subject}. Phones get it the next time they connect."
        case ContentStatus.PUBLISHED, _:
            return f"Unpublished {subject}. It leaves phones the next time they connect."
        case _:
            return f"Saved {subject} as a draft. Only editors can see it."
