FROM python:3.11-slim AS dependencies
WORKDIR /srv/ringside
RUN pip install --no-cache-dir "poetry>=2.5,<3"
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
WORKDIR /srv/ringside
RUN useradd --uid 10001 ringside && install -d -o ringside -m 700 uploads
COPY --from=dependencies /srv/ringside/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY app app
ENV PATH=/srv/ringside/.venv/bin:$PATH API_HOST=0.0.0.0
USER ringside
EXPOSE 8000
HEALTHCHECK --start-period=30s CMD python -c \
    "import urllib.request; urllib.request.urlopen('http://127.0.0.1:${API_PORT:-8000}/health')"
CMD ["python", "-m", "app.server"]
