{% from 'admin/components.html' import banner %}
<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Saltbush content</title>
    <link rel="icon" href="{{ url_for('admin.static', filename='mark.svg') }}">
    {% for stylesheet in ['base.css', 'components.css', 'forms.css', 'preview.css'] %}
      <link rel="stylesheet" href="{{ url_for('admin.static', filename=stylesheet) }}">
    {% endfor %}
    {% block scripts %}{% endblock %}
  </head>
  <body>
    {% block header %}{% endblock %}
    <main id="main" class="page stack {% block page_class %}{% endblock %}">
      {% for tone, message in get_flashed_messages(with_categories=true) %}
        {% call banner(tone, 'check' if tone == 'accent' else 'info', role='status') %}
          <p>{{ message }}</p>
        {% endcall %}
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
