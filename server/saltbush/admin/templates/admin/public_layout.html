{% extends 'admin/base.html' %}

{% block page_class %}page-narrow{% endblock %}

{% block header %}
  <header>
    <div class="landscape"></div>
    <p class="section-label public-label">Saltbush content</p>
  </header>
{% endblock %}
