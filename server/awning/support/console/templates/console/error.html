{% extends "console/base.html" %}

{% block title %}{{ error.name }}{% endblock %}

{% block body %}
<main class="hero">
  <div class="card stack">
    <h1>{{ error.name }}</h1>
    <p class="muted">{{ error.description }}</p>
    <a class="button" href="{{ url_for('console.inbox.show_inbox') }}">Back to the inbox</a>
  </div>
</main>
{% endblock %}
