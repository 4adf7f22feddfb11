<div class="stack stack-tight">
  <p class="section-label preview-topic">{{ topic_labels.get(form.topic.data, '') }}</p>
  <p class="preview-title">{{ form.title.data or 'Your title' }}</p>
  <p class="preview-summary">{{ form.summary.data or 'The article appears here as you type.' }}</p>
</div>
{% if form.graphic.data %}
  <p class="banner tone-muted">The app draws the “{{ form.graphic | format_field_value }}” graphic here.</p>
{% endif %}
<div class="prose">{{ form.body.data | render_markdown }}</div>
<p class="caption">{{ disclaimer }}</p>
{% if form.get_sources() %}
  <div class="stack stack-tight">
    <p class="section-label">Sources</p>
    {% for source in form.get_sources() %}<p class="caption">{{ source.title }}</p>{% endfor %}
  </div>
{% endif %}
