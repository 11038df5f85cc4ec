{% extends "account_deletion/layout.html" %}
{% import "account_deletion/macros.html" as macros %}

{% block heading %}Check your e&#8209;mail{% endblock %}
{% block step %}Step 2 of 2{% endblock %}

{% block content %}
<form class="card" method="post" action="/delete-account/confirmation">
    <p>
        We sent a code to <strong>{{ email }}</strong>. It works for {{ code_lifetime_minutes }} minutes.
        Deleting your account can’t be undone.
    </p>
    <input type="hidden" name="email" value="{{ email }}">
    {{ macros.render_field(
        "code",
        "6-digit code",
        {"inputmode": "numeric", "autocomplete": "one-time-code"},
        error,
        "Enter the 6 digits from the e-mail.",
    ) }}
    <button class="destructive">Delete for good</button>
    <button class="secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
    <a href="/delete-account">Use another address</a>
</form>
<ul class="card topics">
    {{ macros.render_server_topic() }}
    {{ macros.render_remaining_topics() }}
</ul>
{% endblock %}
