{% extends 'admin/list_layout.html' %}
{% from 'admin/components.html' import article_tile, status_badge %}

{% block row %}
  {{ article_tile(item.topic, item.icon) }}
  <div class="cluster">
    <div class="item-text">
      <strong>{{ item.title }}</strong>
      <p class="caption">{{ topic_labels[item.topic] }} · {{ item.summary }}</p>
    </div>
    {{ status_badge(item.status) }}
  </div>
{% endblock %}
