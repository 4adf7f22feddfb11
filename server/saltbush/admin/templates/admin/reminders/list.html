{% extends 'admin/list_layout.html' %}
{% from 'admin/components.html' import date_tile, status_badge %}

{% block row %}
  {{ date_tile(item.due_date) }}
  <div class="cluster">
    <div class="item-text">
      <strong>{{ item.title }}</strong>
      <p class="caption">
        {{ regions[item.region].name }} ·
        {{ item.due_date | format_schedule(item.repeats_yearly) }} ·
        {{ 'Notifies at ' ~ item.push_at | convert_to_region_time(item.region) | format_time if item.push_at else 'No notification' }}
      </p>
    </div>
    {{ status_badge(item.status) }}
  </div>
{% endblock %}
