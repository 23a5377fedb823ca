{% from "pages/parts.html" import render_item %}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · {{ settings.firm_name }}</title>
  <style>{% include "pages/styles.css" %}</style>
</head>
<body>
  <header>
    <div class="column">
      <p class="brand">{% include "pages/logo.svg" %}{{ settings.firm_name }}</p>
      {% block header %}<h1>{{ self.title() }}</h1>{% endblock %}
    </div>
  </header>
  <main class="column">
    {% block content %}{% endblock %}
    <h2>{{ texts.contact }}</h2>
    <address class="card list">
      <a class="item" href="tel:{{ settings.firm_dial_number }}">{{ render_item("phone", settings.firm_phone) }}</a>
      <a class="item" href="mailto:{{ settings.firm_email }}">{{ render_item("mail", settings.firm_email) }}</a>
      <div class="item">{{ render_item("pin", settings.firm_name, settings.firm_address) }}</div>
    </address>
  </main>
</body>
</html>
