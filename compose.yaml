# Put DOMAIN, DATABASE_PASSWORD and SMTP_URL in .env, then: docker compose up
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 25s
    environment:
      DATABASE_URL: postgres://contact_center:${DATABASE_PASSWORD:?}@database/contact_center
      PUBLIC_URL: https://${DOMAIN:?}
      SMTP_URL: ${SMTP_URL:-}
      TRUST_PROXY: '1'
      TELEPHONY: 'off'
    volumes: [data:/data]
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: contact_center
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?}
    command: -c jit=off -c random_page_cost=1.1 -c log_min_messages=fatal -c log_min_error_statement=panic
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U contact_center
      interval: 2s
      retries: 30

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:3000
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]

volumes:
  data:
  database:
  certificates:
