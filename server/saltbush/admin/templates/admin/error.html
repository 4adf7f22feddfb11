{% extends 'admin/public_layout.html' %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
  <div class="stack stack-tight">
    <h1>{{ heading }}</h1>
    <p>{{ advice }}</p>
  </div>
  <a class="button" href="{{ url_for('admin.show_home') }}">Go to articles</a>
{% endblock %}
