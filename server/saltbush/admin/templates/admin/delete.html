{% extends 'admin/editor_layout.html' %}
{% from 'admin/components.html' import banner %}
{% from 'admin/fields.html' import expired_notice %}

{% block title %}Delete {{ kind.noun }}{% endblock %}
{% block page_class %}page-narrow{% endblock %}

{% block content %}
  <h1>Delete this {{ kind.noun }}?</h1>
  {{ expired_notice(form) }}
  {% if has_conflict %}
    {% call banner('caution', 'users', role='alert') %}
      <p>
        <strong>Not deleted.</strong>
        {{ item.updated_by or 'A new release' }} has just changed it. Check that you still want to delete it.
      </p>
    {% endcall %}
  {% endif %}
  <form class="card stack" method="post">
    {{ form.hidden_tag() }}
    <div class="stack stack-tight">
      <h2>{{ item.title }}</h2>
      {% if item.region %}<p class="caption">{{ regions[item.region].name }} only</p>{% endif %}
      <p>
        {% if item.status == 'Published' %}It will leave people’s phones the next time they connect.{% endif %}
        To get it back, filter the list by “Deleted”.
      </p>
    </div>
    <div class="cluster">
      <button class="button button-danger">Delete {{ kind.noun }}</button>
      <a class="button button-quiet" href="{{ url_for('.edit_item', kind=kind.name, item_id=item.id) }}">Keep it</a>
    </div>
  </form>
{% endblock %}
