{% from 'admin/components.html' import banner, icon %}

{% macro field_help(field) %}
  <div id="{{ field.id }}-help" class="field-help">
    {# A FieldList's errors also nest its rows' errors, which the rows show themselves. #}
    {% for error in field.errors if error is string %}
      <p class="field-error">{{ icon('alert-circle') }} {{ error }}</p>
    {% endfor %}
    {% if field.description %}<p class="caption">{{ field.description }}</p>{% endif %}
  </div>
{% endmacro %}

{# maxlength is dropped because browsers silently truncate pasted text to it. #}
{% macro input_field(field, css_class='') %}
  <div class="field">
    {{ field.label }}
    {{ field(
      class='control ' ~ css_class,
      maxlength=false,
      aria_describedby=field.id ~ '-help',
      aria_invalid='true' if field.errors else false,
      **kwargs
    ) }}
    {{ field_help(field) }}
  </div>
{% endmacro %}

{% macro checkbox(field) %}
  <label class="choice">{{ field(required=false) }} {{ field.label.text }}</label>
{% endmacro %}

{% macro field_group(field) %}
  <fieldset aria-describedby="{{ field.id }}-help">
    <legend>{{ field.label.text }}</legend>
    <div class="stack stack-tight">
      {{ field_help(field) }}
      {{ caller() }}
    </div>
  </fieldset>
{% endmacro %}

{% macro expired_notice(form) %}
  {% if form.csrf_token and form.csrf_token.errors %}
    {% call banner('caution', 'alert-circle', role='alert') %}
      <p>This page had expired, so nothing happened. Check the form and try again.</p>
    {% endcall %}
  {% endif %}
{% endmacro %}
