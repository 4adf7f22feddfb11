{% extends 'admin/public_layout.html' %}
{% from 'admin/components.html' import icon %}

{% block title %}You’ve been signed out{% endblock %}

{% block content %}
  <div class="stack stack-tight">
    <h1>You’ve been signed out</h1>
    <p>Nothing was saved, but this page still holds what you typed. Keep it open, sign in again, then come back and continue.</p>
  </div>
  <a class="button button-primary" href="{{ url_for('admin.auth.request_code') }}" target="_blank">
    Sign in, in a new tab {{ icon('external-link') }}
  </a>
  {# The stale CSRF token is posted again, so the editor reviews the form before anything is saved. #}
  <form class="stack" method="post">
    {% for name, value in fields %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <button class="button">Continue</button>
  </form>
{% endblock %}
