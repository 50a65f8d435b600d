FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY src src
RUN poetry install --only-root && python -m compileall -q src

FROM python:3.11-slim-bookworm
RUN apt-get update \
    && apt-get install --yes --no-install-recommends libmagic1 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system sutura \
    && install --directory --owner sutura /var/lib/sutura/media
WORKDIR /app
COPY --from=build /app /app
COPY alembic.ini ./
COPY migrations migrations
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
# Returns the buffers of password hashing and image decoding to the system. Huge pages make them cheap to map
# again, and a single arena lets all threads reuse the memory that stays.
ENV GLIBC_TUNABLES=glibc.malloc.mmap_threshold=1048576:glibc.malloc.trim_threshold=1048576:glibc.malloc.hugetlb=1:glibc.malloc.arena_max=1
USER sutura
CMD ["python", "-m", "sutura.main"]
