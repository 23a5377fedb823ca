{% extends "pages/base.html" %}
{% block title %}{{ texts[article_name].title }}{% endblock %}
{% block content %}
<div class="card stack">
  {% for heading, body in texts[article_name].sections.items() %}
  {% if not loop.first %}<hr>{% endif %}
  <h2>{{ heading }}</h2>
  <p class="secondary">{{ body }}</p>
  {% endfor %}
</div>
{% endblock %}
