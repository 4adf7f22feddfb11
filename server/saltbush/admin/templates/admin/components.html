{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('admin.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro banner(tone, icon_name, role=none) %}
  <div class="banner tone-{{ tone }}" {% if role %}role="{{ role }}"{% endif %}>
    {{ icon(icon_name) }}
    <div class="stack stack-tight">{{ caller() }}</div>
  </div>
{% endmacro %}

{% macro status_badge(status) %}
  {% set tone, icon_name = {
    'Published': ('accent', 'check'),
    'Draft': ('muted', 'edit-3'),
    'Deleted': ('caution', 'trash-2'),
  }[status] %}
  <span class="badge tone-{{ tone }}">{{ icon(icon_name) }} {{ status }}</span>
{% endmacro %}

{% macro date_tile(day) %}
  <span class="tile tone-accent" aria-hidden="true"><small>{{ day.strftime('%b') }}</small>{{ day.day }}</span>
{% endmacro %}

{% macro article_tile(topic, icon_name) %}
  {% set tone = {'DuringFire': 'caution', 'AfterFire': 'muted', 'UnderstandingWarnings': 'info'}.get(topic, 'accent') %}
  <span class="tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro back_link(url, label) %}
  <a class="button button-quiet back-link" href="{{ url }}">{{ icon('chevron-left') }} {{ label }}</a>
{% endmacro %}
