{% extends 'admin/public_layout.html' %}
{% from 'admin/fields.html' import expired_notice, input_field %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <div class="stack stack-tight">
    <h1>Sign in</h1>
    <p>For the editors of Saltbush’s articles and reminders. We’ll email you a code.</p>
  </div>
  {{ expired_notice(form) }}
  <form class="stack" method="post" novalidate>
    {{ form.hidden_tag() }}
    {{ input_field(form.email, autocomplete='email', autofocus=true) }}
    <button class="button button-primary">Email me a code</button>
  </form>
{% endblock %}
