{% extends "account_deletion/layout.html" %}
{% import "account_deletion/macros.html" as macros %}

{% block heading %}Delete your account{% endblock %}
{% block step %}Step 1 of 2{% endblock %}

{% block content %}
<form class="card" method="post" action="/delete-account">
    <p>Enter the address you sign in with. We’ll send you a code to make sure it’s you.</p>
    {{ macros.render_field(
        "email",
        "E-mail address",
        {"value": email, "inputmode": "email", "autocomplete": "email", "autocapitalize": "none", "spellcheck": "false"},
        error,
        "Enter an address like name@example.com.",
    ) }}
    <button>E-mail me a code</button>
</form>
<ul class="card topics">
    {{ macros.render_server_topic() }}
    {{ macros.render_remaining_topics() }}
</ul>
{% endblock %}
