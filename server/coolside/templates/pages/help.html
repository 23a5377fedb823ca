{% extends "pages/base.html" %}
{% from "pages/parts.html" import render_item %}
{% block title %}{{ texts.help.title }}{% endblock %}
{% block content %}
{% for topic in texts.help.topics.values() %}
<h2>{{ topic.title }}</h2>
<div class="card list">
  {% for question, answer in topic.answers.items() %}
  <details>
    <summary><strong>{{ question }}</strong></summary>
    <p class="secondary">{{ answer }}</p>
  </details>
  {% endfor %}
</div>
{% endfor %}
<h2>{{ texts.help.your_data }}</h2>
<nav class="card list">
  <a class="item" href="privacy?locale={{ locale }}">{{ render_item("shield", texts.privacy.title) }}</a>
  <a class="item" href="account-deletion?locale={{ locale }}">{{ render_item("trash", texts.account_deletion.title) }}</a>
</nav>
{% endblock %}
