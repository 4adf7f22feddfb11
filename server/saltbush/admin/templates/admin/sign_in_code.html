{% extends 'admin/public_layout.html' %}
{% from 'admin/fields.html' import expired_notice, input_field %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  <div class="stack stack-tight">
    <h1>Check your email</h1>
    <p>We’ve sent a code to <strong>{{ email }}</strong>.</p>
  </div>
  {{ expired_notice(form) }}
  <form class="stack" method="post" novalidate>
    {{ form.hidden_tag() }}
    {{ input_field(form.code, 'code-input', autocomplete='one-time-code', inputmode='numeric', autofocus=true) }}
    <button class="button button-primary">Sign in</button>
    <a class="button button-quiet" href="{{ url_for('admin.auth.request_code') }}">Send a new code, or change email</a>
  </form>
{% endblock %}
