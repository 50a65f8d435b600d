name: sutura

x-server: &server
  build: ../apps/server
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: postgresql://sutura:${POSTGRES_PASSWORD:?}@postgres/sutura
    REDIS_URL: redis://redis:6379
    MEDIA_STORAGE_URL: ${MEDIA_STORAGE_URL:-file:///var/lib/sutura/media}
    WEB_APP_URL: https://${APP_DOMAIN:?}
    LIVEKIT_URL: wss://${MEDIA_DOMAIN:?}
    LIVEKIT_API_KEY: sutura
    API_HOST: 0.0.0.0
    METRICS_PORT: "9100"
    # The API publishes no port, so only the proxy can set X-Forwarded-For.
    FORWARDED_ALLOW_IPS: "*"
  volumes:
    - media:/var/lib/sutura/media
  mem_limit: 1g
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  migrate:
    <<: *server
    restart: "no"
    command: sh -c "alembic upgrade head && sutura load-diagnosis-codes"
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    deploy:
      replicas: ${API_REPLICA_COUNT:-2}
    healthcheck:
      test: [CMD, python, -c, "import urllib.request; urllib.request.urlopen('http://localhost:8000/api/v1/ready')"]

  worker:
    <<: *server
    command: celery --app sutura.worker worker --concurrency 4

  beat:
    <<: *server
    command: celery --app sutura.worker beat --schedule /tmp/celery-beat

  postgres:
    image: postgres:15
    # The default of 128 MB is smaller than the feed's index from about a million posts on.
    command: [postgres, -c, "shared_buffers=${POSTGRES_SHARED_BUFFERS:-1GB}"]
    restart: unless-stopped
    environment:
      POSTGRES_USER: sutura
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    shm_size: 256m
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, localhost, --username, sutura]
      interval: 5s
      retries: 20

  redis:
    image: redis:7
    restart: unless-stopped
    # Redis holds nothing that must outlive a restart.
    command: [redis-server, --save, ""]

  media-server:
    image: livekit/livekit-server:v1.14.1
    restart: unless-stopped
    command: --config /etc/livekit.yaml
    environment:
      LIVEKIT_KEYS: "sutura: ${LIVEKIT_API_SECRET:?}"
      LIVEKIT_TURN_DOMAIN: ${TURN_DOMAIN:?}
      NODE_IP: ${APP_IP_ADDRESS:?}
    ports:
      - ${APP_IP_ADDRESS:?}:7881:7881
      - ${APP_IP_ADDRESS:?}:7882:7882/udp
      - ${APP_IP_ADDRESS:?}:3478:3478/udp
      - ${TURN_IP_ADDRESS:?}:443:5349
    volumes:
      - ./livekit.yaml:/etc/livekit.yaml:ro
      - ${TURN_CERTIFICATE_DIRECTORY:?}:/certificates:ro

  proxy:
    build:
      context: ..
      dockerfile: deploy/proxy.Dockerfile
    restart: unless-stopped
    environment:
      APP_DOMAIN: ${APP_DOMAIN:?}
      MEDIA_DOMAIN: ${MEDIA_DOMAIN:?}
    ports:
      - ${APP_IP_ADDRESS:?}:80:80
      - ${APP_IP_ADDRESS:?}:443:443
      - ${APP_IP_ADDRESS:?}:443:443/udp
    volumes:
      - caddy:/data
    networks:
      default:
        # Lets the API reach the media server by its public name without leaving this network.
        aliases: ["${MEDIA_DOMAIN:?}"]

volumes:
  caddy:
  media:
  postgres:
