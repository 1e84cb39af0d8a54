# Server, PostgreSQL and an HTTPS proxy on one machine. Copy .env.example to .env, fill it in, then:
#   docker compose up -d
#   docker compose exec server resident admin add you@example.com
name: resident

# Docker's default keeps every line, until the disk that the database is on is full.
x-logging: &rotated
  driver: local

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://resident:${POSTGRES_PASSWORD:?Set it in .env}@database/resident
      PUBLIC_URL: https://${DOMAIN:?Set it in .env}
      # The server publishes no port, so only the proxy can reach it.
      TRUST_PROXY: uniquelocal
    volumes: [files:/data]
    depends_on:
      database:
        condition: service_healthy
    init: true
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 30s
    logging: *rotated
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: resident
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=resident]
      interval: 5s
      retries: 12
    logging: *rotated
    restart: unless-stopped

  proxy:
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?Set it in .env}
    ports: ['80:80', '443:443']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', certificates:/data]
    logging: *rotated
    restart: unless-stopped

volumes:
  files:
  database:
  certificates:
