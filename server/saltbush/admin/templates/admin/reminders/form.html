{% extends 'admin/form_layout.html' %}
{% from 'admin/fields.html' import checkbox, field_group, input_field %}

{% block fields %}
  <div class="card stack">
    {{ input_field(form.title) }}
    {{ input_field(form.body, rows=3) }}
    {% if item %}
      {{ input_field(form.region) }}
    {% else %}
      {% call field_group(form.regions) %}
        <div id="regions" class="choice-grid">
          {% for option in form.regions %}{{ checkbox(option) }}{% endfor %}
        </div>
      {% endcall %}
    {% endif %}
  </div>

  <div class="card stack">
    <div>
      {{ input_field(form.due_date) }}
      {{ checkbox(form.repeats_yearly) }}
    </div>
    <div class="field-row">
      {{ input_field(form.push_time) }}
      {{ input_field(form.push_date) }}
    </div>
  </div>
{% endblock %}
