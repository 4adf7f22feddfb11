from tests.support.content_fixtures import *  # noqa: F403
