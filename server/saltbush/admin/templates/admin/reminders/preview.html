{% from 'admin/components.html' import date_tile, icon %}

{% set title = form.title.data or 'Your title' %}
{% set body = form.body.data or 'The reminder appears here as you type.' %}
{% set push_time = form.get_local_push_time() %}

<div class="stack stack-tight">
  <p class="section-label">In Reminders</p>
  <div class="card item-row">
    {% if form.due_date.data %}{{ date_tile(form.due_date.data) }}{% endif %}
    <div><strong>{{ title }}</strong><p class="caption">{{ body }}</p></div>
  </div>
  {% if form.due_date.data %}
    <p class="cluster caption">
      {{ icon('repeat' if form.repeats_yearly.data else 'clock') }}
      {{ form.due_date.data | format_schedule(form.repeats_yearly.data) }}
    </p>
  {% endif %}
</div>

<div class="stack stack-tight">
  <p class="section-label">As a notification</p>
  {% if push_time %}
    <div class="card item-row">
      <img src="{{ url_for('admin.static', filename='mark.svg') }}" alt="" width="48" height="48">
      <div><strong>{{ title }}</strong><p class="caption">{{ body }}</p></div>
    </div>
    <p class="cluster caption">
      {{ icon('bell') }} {{ push_time | format_schedule(form.repeats_yearly.data) }} at {{ push_time | format_time }}, local time
    </p>
  {% else %}
    <p class="cluster caption">{{ icon('bell-off') }} No notification</p>
  {% endif %}
</div>
