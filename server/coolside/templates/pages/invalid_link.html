{% extends "pages/base.html" %}
{% from "pages/parts.html" import render_notice %}
{% block title %}{{ texts.invalid_link.title }}{% endblock %}
{% block header %}{% endblock %}
{% block content %}{{ render_notice("clock", "warning", texts.invalid_link) }}{% endblock %}
