from wtforms import SelectChoice

from saltbush.content.schemas import ArticleGraphic, ArticleIcon, Topic
from saltbush.reference import LABELS, REGIONS

REGION_CHOICES = [SelectChoice(region, details.name) for region, details in REGIONS.items()]
TOPIC_CHOICES = [SelectChoice(topic, LABELS.topic[topic]) for topic in Topic]
ICON_CHOICES = [
    SelectChoice(icon, icon.name.replace("_", " ").capitalize()) for icon in ArticleIcon
]
GRAPHIC_CHOICES = [
    SelectChoice("", "None"),
    SelectChoice(ArticleGraphic.FIRE_DANGER_RATINGS, "Fire danger ratings"),
    SelectChoice(ArticleGraphic.WARNING_LEVELS, "Warning levels"),
]
