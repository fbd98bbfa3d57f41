# The server on PostgreSQL. Put DATABASE_PASSWORD in a .env file beside this one.
services:
  database:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: feeding
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "127.0.0.1", "--username", "feeding"]
      interval: 5s
      retries: 12

  server:
    build: .
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://feeding@database/feeding
      # Apart from the address, so that the password may hold any character.
      PGPASSWORD: ${DATABASE_PASSWORD}
      BILLING: ${BILLING:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      NEW_HOUSEHOLDS_PER_DAY: ${NEW_HOUSEHOLDS_PER_DAY:-}
    ports:
      # For a proxy on this machine, which adds HTTPS.
      - "127.0.0.1:3000:3000"

volumes:
  database:
