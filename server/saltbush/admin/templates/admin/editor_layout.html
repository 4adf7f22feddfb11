{% extends 'admin/base.html' %}
{% from 'admin/components.html' import icon %}

{% block header %}
  <header class="site-header">
    <a class="skip-link button" href="#main">Skip to content</a>
    <div class="page cluster cluster-spread">
      <a class="brand cluster" href="{{ url_for('admin.show_home') }}">
        <img src="{{ url_for('admin.static', filename='mark.svg') }}" alt="" width="36" height="36">
        Saltbush
      </a>
      <nav class="cluster" aria-label="Content">
        {% for section in content_kinds %}
          <a class="button button-quiet" href="{{ url_for('admin.items.list_items', kind=section.name) }}"
             {% if section == kind %}aria-current="true"{% endif %}>
            {{ icon(section.icon) }} {{ section.name | capitalize }}
          </a>
        {% endfor %}
      </nav>
      <form class="cluster" method="post" action="{{ url_for('admin.auth.sign_out') }}">
        <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
        <span class="caption editor-email">{{ g.editor.email }}</span>
        <button class="button button-quiet">{{ icon('log-out') }} Sign out</button>
      </form>
    </div>
  </header>
{% endblock %}
