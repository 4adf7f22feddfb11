{% extends 'admin/editor_layout.html' %}
{% from 'admin/components.html' import icon %}
{% from 'admin/fields.html' import input_field %}

{% macro page_link(number, relation) %}
  {% if number %}
    <a class="button" rel="{{ relation }}"
       href="{{ url_for('.list_items', kind=kind.name, page=number, **filters.get_active_values()) }}">{{ caller() }}</a>
  {% endif %}
{% endmacro %}

{% block title %}{{ kind.name | capitalize }}{% endblock %}

{% block content %}
  <div class="cluster cluster-spread">
    <h1>{{ kind.name | capitalize }}</h1>
    <a class="button button-primary" href="{{ url_for('.create_item', kind=kind.name) }}">
      {{ icon('plus') }} New {{ kind.noun }}
    </a>
  </div>

  <form class="filters" role="search">
    {% for field in filters if field.name != 'page' %}{{ input_field(field) }}{% endfor %}
    <button class="button">{{ icon('search') }} Filter</button>
  </form>

  {% if page.items %}
    <div class="stack stack-tight">
      <h2 class="section-label">
        {% if page.pages > 1 %}{{ page.first }} to {{ page.last }} of{% endif %}
        {{ page.total }} {{ kind.noun if page.total == 1 else kind.name }}
      </h2>
      <ul class="card item-list">
        {% for item in page.items %}
          <li>
            <a class="item-row" href="{{ url_for('.edit_item', kind=kind.name, item_id=item.id) }}">
              {% block row scoped %}{% endblock %}
              {{ icon('chevron-right') }}
            </a>
          </li>
        {% endfor %}
      </ul>
    </div>
    {% if page.pages > 1 %}
      <nav class="cluster cluster-spread" aria-label="Pages">
        <p class="caption">Page {{ page.page }} of {{ page.pages }}</p>
        <div class="cluster">
          {% call page_link(page.prev_num, 'prev') %}{{ icon('chevron-left') }} Previous{% endcall %}
          {% call page_link(page.next_num, 'next') %}Next {{ icon('chevron-right') }}{% endcall %}
        </div>
      </nav>
    {% endif %}
  {% else %}
    <div class="card stack stack-tight empty-state">
      <span class="tile tone-accent">{{ icon(kind.icon) }}</span>
      {% if request.args %}
        <h2>No {{ kind.name }} match</h2>
        <a class="button" href="{{ url_for('.list_items', kind=kind.name) }}">Show all {{ kind.name }}</a>
      {% else %}
        <h2>No {{ kind.name }} yet</h2>
        <p class="caption">Choose “New {{ kind.noun }}” to write the first one.</p>
      {% endif %}
    </div>
  {% endif %}
{% endblock %}
