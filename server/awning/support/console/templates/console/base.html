<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="csrf-token" content="{{ csrf_token() }}">
    <title>{% block title %}{% endblock %} · Awning support</title>
    <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
    {% for name in ("base", "inbox", "thread") %}
    <link rel="stylesheet" href="{{ url_for('console.static', filename=name ~ '.css') }}">
    {% endfor %}
    {% block scripts %}{% endblock %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
