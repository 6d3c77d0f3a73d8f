{% extends "console/workspace.html" %}

{% block title %}Inbox{% endblock %}

{% block main %}
<main id="main" class="overview stack">
  <div>
    <h1>Hello, {{ current_user.name }}</h1>
    <p class="muted">Choose a conversation. These figures cover those opened in the last 7 days.</p>
  </div>
  <dl class="statistics">
    <div class="card">
      <dt class="muted">Median first reply</dt>
      <dd>{{ statistics.median_first_reply_duration | duration if statistics.median_first_reply_duration else "None yet" }}</dd>
    </div>
    <div class="card">
      <dt class="muted">Average rating</dt>
      <dd>{{ "%.1f of 5" | format(statistics.mean_rating) if statistics.mean_rating else "None yet" }}</dd>
    </div>
  </dl>
  <section class="card stack">
    <h2>Keyboard</h2>
    <dl class="facts">
      <div><dt>Next or previous conversation</dt><dd><kbd>J</kbd> <kbd>K</kbd></dd></div>
      <div><dt>Open it</dt><dd><kbd>Enter</kbd></dd></div>
      <div><dt>Search</dt><dd><kbd>/</kbd></dd></div>
      <div><dt>Write a reply or an internal note</dt><dd><kbd>R</kbd> <kbd>N</kbd></dd></div>
      <div><dt>Send</dt><dd><kbd>Ctrl</kbd> or <kbd>Cmd</kbd> + <kbd>Enter</kbd></dd></div>
      <div><dt>Go to the assignee, or to Resolve</dt><dd><kbd>A</kbd> <kbd>E</kbd></dd></div>
      <div><dt>Leave a field</dt><dd><kbd>Esc</kbd></dd></div>
    </dl>
  </section>
</main>
{% endblock %}
