{% extends "account_deletion/layout.html" %}
{% import "account_deletion/macros.html" as macros %}

{% block heading %}Your account is deleted{% endblock %}
{% block step %}Done{% endblock %}

{% block content %}
<p class="card">
    If <strong>{{ email }}</strong> had a Ringside account, it is gone from our server and signed out on every phone.
</p>
<ul class="card topics">
    {{ macros.render_remaining_topics() }}
</ul>
{% endblock %}
