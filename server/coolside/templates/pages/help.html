{% extends "pages/base.html" %}
{% block title %}{{ texts.help.title }}{% endblock %}
{% block content %}
{% for topic in texts.help.topics %}
<h2>{{ topic.title }}</h2>
<div class="card list">
  {% for question, answer in topic.answers.items() %}
  <details>
    <summary>{{ question }}</summary>
    <p class="secondary">{{ answer }}</p>
  </details>
  {% endfor %}
</div>
{% endfor %}
<h2>{{ texts.help.your_data }}</h2>
<nav class="card list">
  <a href="privacy?locale={{ locale }}">{{ texts.privacy.title }}</a>
  <a href="account-deletion?locale={{ locale }}">{{ texts.account_deletion.title }}</a>
</nav>
{% endblock %}
