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
      <p>{{ settings.firm_name }}</p>
      <h1>{{ self.title() }}</h1>
    </div>
  </header>
  <main class="column">
    {% block content %}{% endblock %}
    <h2>{{ texts.contact }}</h2>
    <address class="card">
      <strong>{{ settings.firm_name }}</strong>
      <span class="secondary">{{ settings.firm_address }}</span>
      <a href="tel:{{ settings.firm_phone }}">{{ settings.firm_phone }}</a>
      <a href="mailto:{{ settings.firm_email }}">{{ settings.firm_email }}</a>
    </address>
  </main>
</body>
</html>
