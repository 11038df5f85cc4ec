<!doctype html>
<html lang="en-GB">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.heading() }} · Ringside</title>
    <link rel="icon" href="/static/ring.svg">
    <link rel="stylesheet" href="/static/page.css">
</head>
<body>
    <header>
        <div>
            <p class="brand">Ringside</p>
            <h1>{% block heading required %}{% endblock %}</h1>
            <p class="step">{% block step required %}{% endblock %}</p>
        </div>
        <img src="/static/ring.svg" alt="" width="132" height="132">
    </header>
    <main>
        {% block content required %}{% endblock %}
    </main>
</body>
</html>
