{% extends 'admin/form_layout.html' %}
{% from 'admin/components.html' import icon %}
{% from 'admin/fields.html' import field_group, input_field %}

{% macro source_row(source) %}
  <div class="source-row">
    <div class="field-row">
      {{ input_field(source.title) }}
      {{ input_field(source.url, placeholder='https://') }}
    </div>
    <button class="button button-quiet" type="button" aria-label="Remove source" data-remove-source>{{ icon('x') }}</button>
  </div>
{% endmacro %}

{% block fields %}
  <div class="card stack">
    {{ input_field(form.title) }}
    {{ input_field(form.summary) }}
    {{ input_field(form.body, rows=18) }}
  </div>

  <div class="card">
    {% call field_group(form.sources) %}
      <div id="sources" class="stack stack-tight" data-next-index="{{ form.sources.last_index + 1 }}">
        {% for source in form.sources %}{{ source_row(source.form) }}{% endfor %}
      </div>
      <template id="source-template">{{ source_row(form.create_source_template()) }}</template>
      <div><button class="button" type="button" data-add-source>{{ icon('plus') }} Add a source</button></div>
    {% endcall %}
  </div>

  <div class="card stack">
    <div class="field-row">
      {{ input_field(form.topic) }}
      {{ input_field(form.position) }}
    </div>
    {{ input_field(form.graphic) }}
    {% call field_group(form.icon) %}
      <div id="icon" class="cluster">
        {% for option in form.icon %}
          <label class="tile icon-choice">{{ option(aria_label=option.label.text) }} {{ icon(option.data) }}</label>
        {% endfor %}
      </div>
    {% endcall %}
  </div>
{% endblock %}
