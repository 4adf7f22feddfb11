{% extends 'admin/editor_layout.html' %}
{% from 'admin/components.html' import back_link, banner, icon, status_badge %}
{% from 'admin/fields.html' import expired_notice %}

{% set heading = ('Edit ' if item else 'New ') ~ kind.noun %}

{% block title %}{{ heading }}{% endblock %}

{% block scripts %}
  <script type="module" src="{{ url_for('admin.static', filename='editor.js') }}"></script>
{% endblock %}

{% block content %}
  {{ back_link(url_for('.list_items', kind=kind.name), kind.name | capitalize) }}
  <div class="stack stack-tight">
    <div class="cluster">
      <h1>{{ heading }}</h1>
      {% if item %}{{ status_badge(item.status) }}{% endif %}
    </div>
    {% if item %}
      <p class="caption">
        {% if item.updated_by %}
          Last changed by {{ item.updated_by }} on {{ item.updated_at | format_utc_instant }}
        {% else %}
          Starter content. Once you save it, new releases of Saltbush will leave it as you wrote it.
        {% endif %}
      </p>
    {% endif %}
  </div>

  {{ expired_notice(form) }}
  {% if form.errors | reject('eq', 'csrf_token') | list %}
    {% call banner('caution', 'alert-circle', role='alert') %}
      <p><strong>Not saved yet.</strong> Check these:</p>
      <ul class="error-list stack stack-tight">
        {% for field in form if field.errors and field.name != 'csrf_token' %}
          <li>
            <a href="#{{ field.id }}">{{ field.label.text }}</a>:
            {{ field.errors | select('string') | first | default('Each one needs a name and a full address.') }}
          </li>
        {% endfor %}
      </ul>
    {% endcall %}
  {% endif %}
  {% if conflicting_values is defined %}
    {% call banner('caution', 'users', role='alert') %}
      <p>
        <strong>Not saved yet.</strong>
        {{ item.updated_by or 'A new release' }} changed this {{ kind.noun }} while you were editing.
        Your version is in the form below, and saving it again will replace theirs.
      </p>
      <dl class="text-values">
        <dt>Their status</dt>
        <dd>{{ item.status }}</dd>
        {% for label, value in conflicting_values %}
          <dt>Their {{ label | lower }}</dt>
          <dd>{{ value or 'None' }}</dd>
        {% endfor %}
      </dl>
    {% endcall %}
  {% endif %}

  <div class="editor">
    <form id="content-form" class="stack" method="post" novalidate
          data-preview-url="{{ url_for('.preview_item', kind=kind.name) }}"
          {% if form.is_submitted() %}data-unsaved{% endif %}>
      {{ form.hidden_tag() }}
      {% call banner('info', 'radio') %}
        <p>
          <strong>Never publish warnings.</strong> Don’t mention a current fire, today’s rating or a road
          closure. People may read this offline, months from now.
        </p>
      {% endcall %}
      {% block fields %}{% endblock %}
      {# Enter in a field presses the first button, so that one never changes what is published. #}
      <div class="action-bar cluster">
        {% if item and item.status == 'Published' %}
          <button class="button button-primary" name="status" value="Published">Save changes</button>
          <button class="button" name="status" value="Draft">Unpublish</button>
        {% else %}
          <button class="button" name="status" value="Draft">
            {{ 'Restore as draft' if item and item.status == 'Deleted' else 'Save draft' }}
          </button>
          <button class="button button-primary" name="status" value="Published">Publish</button>
        {% endif %}
        {% if item and item.status != 'Deleted' %}
          <a class="button button-quiet button-danger" href="{{ url_for('.delete_item', kind=kind.name, item_id=item.id) }}">
            {{ icon('trash-2') }} Delete
          </a>
        {% endif %}
      </div>
    </form>

    <aside class="preview stack stack-tight" aria-labelledby="preview-heading">
      <h2 id="preview-heading" class="section-label">Preview</h2>
      <p id="preview-error" class="banner tone-caution" role="status" hidden>
        The preview is out of date. You may be offline or signed out.
      </p>
      <div id="preview" class="preview-screen stack" role="group" aria-label="As it looks in the app" tabindex="0">
        {% include 'admin/' ~ kind.name ~ '/preview.html' %}
      </div>
    </aside>
  </div>
{% endblock %}
