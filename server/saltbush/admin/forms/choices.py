from saltbush.content.schemas import ArticleGraphic, ArticleIcon, Topic
from saltbush.reference import LABELS, REGIONS

REGION_CHOICES = [(region.value, details.name) for region, details in REGIONS.items()]
TOPIC_CHOICES = [(topic.value, LABELS.topic[topic]) for topic in Topic]
ICON_CHOICES = [(icon.value, icon.name.replace("_", " ").capitalize()) for icon in ArticleIcon]
GRAPHIC_CHOICES = [
    ("", "None"),
    (ArticleGraphic.FIRE_DANGER_RATINGS.value, "Fire danger ratings"),
    (ArticleGraphic.WARNING_LEVELS.value, "Warning levels"),
]
