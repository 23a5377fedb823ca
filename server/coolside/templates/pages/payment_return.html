{% extends "pages/base.html" %}
{% block title %}{{ texts.payment_return[result].title }}{% endblock %}
{% block content %}
<p class="card">{{ texts.payment_return[result].body }}</p>
{% endblock %}
