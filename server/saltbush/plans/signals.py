from blinker import Namespace

# Sent inside the purge's transaction, so that other packages erase their copies of the content.
plans_purged = Namespace().signal("plans-purged")
