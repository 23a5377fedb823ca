{% extends "pages/base.html" %}
{% from "pages/parts.html" import render_item %}
{% set labels = texts.receipt %}

{% macro render_row(label, value, detail="", class="") %}
<div class="row {{ class }}">
  <dt>{{ label }}{% if detail %}<small class="secondary">{{ detail }}</small>{% endif %}</dt>
  <dd>{{ value }}</dd>
</div>
{% endmacro %}

{% macro render_photos(photos, caption) %}
{% for photo in photos %}
<figure><img src="{{ photo.url }}" alt=""><figcaption class="secondary">{{ caption }}</figcaption></figure>
{% endfor %}
{% endmacro %}

{% block title %}{{ labels.title }} {{ detail.reference }}{% endblock %}

{% block header %}
{{ super() }}
{% if detail.status == "cancelled" %}
<span class="badge danger">{{ labels.cancelled }}</span>
{% elif amount_due %}
<span class="badge warning">{{ labels.amount_due }} · {{ format_money(amount_due) }}</span>
{% elif net_paid %}
<span class="badge success">{{ labels.net_paid }} · {{ format_money(net_paid) }}</span>
{% endif %}
{% endblock %}

{% block content %}
<div class="card list">
  <div class="item">
    {{ render_item("calendar", service_name, format_date(detail.date) ~ ", " ~ time_range) }}
  </div>
  <div class="item">{{ render_item("home", detail.customer_name, detail.property.address_text) }}</div>
</div>

<h2>{{ labels.charges }}</h2>
<dl class="card">
  {% for line in lines %}
  {% set is_built_in = line.kind == "service" and detail.service.kind != "standard" %}
  {{ render_row(
    labels.visit_charge if line.kind == "visit_charge" else service_name if is_built_in else line.label,
    format_money(line.amount),
    format_money(line.unit_price) ~ " × " ~ line.quantity if line.quantity > 1 else "",
  ) }}
  {% endfor %}
  {{ render_row(labels.total, format_money(total), class="total") }}
</dl>

{% if payments or amount_due %}
<h2>{{ labels.payments }}</h2>
<dl class="card">
  {% for payment in payments %}
  {{ render_row(labels.methods[payment.method], format_money(payment.amount), format_date(payment.paid_at)) }}
  {% endfor %}
  {% for refund in detail.refunds %}
  {{ render_row(
    labels.refund,
    format_money(-refund.amount),
    format_date(refund.refunded_at) if refund.refunded_at else labels.refund_pending,
  ) }}
  {% endfor %}
  {% if payments %}{{ render_row(labels.net_paid, format_money(net_paid), class="total") }}{% endif %}
  {% if amount_due %}{{ render_row(labels.amount_due, format_money(amount_due), class="total") }}{% endif %}
</dl>
{% endif %}

<h2>{{ labels.service_report }}</h2>
<div class="card stack">
  <strong>{{ labels.units }}</strong>
  {% for unit in detail.units %}
  <span class="secondary">{{ unit.room_label }} · {{ unit.brand }}</span>
  {% endfor %}
  <hr>
  <strong>{{ labels.problem }}</strong>
  <p class="secondary multiline" dir="auto">{{ detail.description }}</p>
  {% if detail.outcome %}
  <hr>
  <strong>{{ labels.outcomes[detail.outcome] }}{% if detail.engineer_name %} · {{ detail.engineer_name }}{% endif %}</strong>
  <p class="secondary multiline" dir="auto">{{ detail.work_notes or "" }}</p>
  {% endif %}
  {% if detail.photos or detail.after_photos %}
  <div class="photos">
    {{ render_photos(detail.photos, labels.before) }}
    {{ render_photos(detail.after_photos, labels.after) }}
  </div>
  {% endif %}
</div>
{% endblock %}
