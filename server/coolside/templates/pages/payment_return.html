{% extends "pages/base.html" %}
{% from "pages/parts.html" import render_notice %}
{% set icon, tone = {
  "paid": ("check", "success"),
  "returned": ("refund", "info"),
  "failed": ("close", "danger"),
  "expired": ("clock", "warning"),
  "unconfirmed": ("clock", "info"),
}[result] %}
{% block title %}{{ texts.payment_return[result].title }}{% endblock %}
{% block header %}{% endblock %}
{% block content %}{{ render_notice(icon, tone, texts.payment_return[result], summary) }}{% endblock %}
