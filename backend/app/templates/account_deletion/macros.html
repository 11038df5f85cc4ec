{% macro render_field(name, label, attributes, error, format_hint) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" required {{ attributes | xmlattr }}
    {% if error %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}>
{% if error %}
<p id="error" class="error" role="alert">
    {% if error.code == "invalid_request" %}
    {{ format_hint }}
    {% elif error.code == "wrong_code" %}
    That code isn’t right. Check it and try again.
    {% elif error.code == "expired_code" %}
    That code no longer works. Ask for a new one below.
    {% elif error.code == "code_already_sent" %}
    We sent a code less than a minute ago. Wait a moment before asking for another.
    {% elif error.code == "rate_limited" %}
    Too many tries. Try again in {{ (error.retry_after_seconds / 60) | round(method="ceil") | int }} min.
    {% elif error.code == "mail_unavailable" %}
    We couldn’t send the e-mail just now. Try again in a few minutes.
    {% else %}
    Something went wrong on our side. Try again in a few minutes.
    {% endif %}
</p>
{% endif %}
{% endmacro %}

{% macro render_topic(tone, icon_path, title) %}
<li>
    <svg class="{{ tone }}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_path }}"/></svg>
    <div>
        <h2>{{ title }}</h2>
        <p>{{ caller() }}</p>
    </div>
</li>
{% endmacro %}

{% macro render_server_topic() %}
{% call render_topic("danger", "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5", "Removed from our server at once") %}
Your account, trainer profile and files, connections, messages, ratings, shared summaries and purchase records.
{% endcall %}
{% endmacro %}

{% macro render_remaining_topics() %}
{% call render_topic("warning", "M3 6h18v12H3zM3 10h18M7 14.5h3", "Cancel Premium separately") %}
A subscription keeps renewing until you cancel it in the App Store or Google Play.
{% endcall %}
{% call render_topic("info", "M7 3h10v18H7zM11 17.5h2", "Your health data is on your phone") %}
Sleep, heart, workout and meal history can’t be opened without the account. Uninstall the app to erase it.
{% endcall %}
{% endmacro %}
