{% extends "console/signed_in.html" %}
{% from "console/_macros.html" import csrf_field, labelled_field %}

{% block title %}Saved replies{% endblock %}

{% block content %}
<main id="main" class="overview stack">
  <div>
    <h1>Saved replies</h1>
    <p class="muted">Every agent can insert these into a reply and edit them before sending.</p>
  </div>
  {% for reply in saved_replies %}
  <article class="card row">
    <div>
      <h2>{{ reply.title }}</h2>
      <p class="text">{{ reply.text }}</p>
    </div>
    <button class="danger" popovertarget="delete-{{ reply.id }}" aria-label="Delete {{ reply.title }}">Delete</button>
    <div id="delete-{{ reply.id }}" class="card" role="dialog" aria-label="Delete saved reply" popover>
      <form class="stack" method="post" action="{{ url_for('.delete_saved_reply', reply_id=reply.id) }}">
        {{ csrf_field() }}
        <h2>Delete “{{ reply.title }}”?</h2>
        <button class="danger">Delete for every agent</button>
        <button class="secondary" type="button" popovertarget="delete-{{ reply.id }}" autofocus>Cancel</button>
      </form>
    </div>
  </article>
  {% endfor %}
  <form class="card stack" method="post">
    <h2>New saved reply</h2>
    {{ csrf_field() }}
    {{ labelled_field(form.title) }}
    {{ labelled_field(form.text, rows=4) }}
    <button>Save reply</button>
  </form>
</main>
{% endblock %}
