# From the repository root:
#   docker compose --env-file apps/api/.env --file infra/docker-compose.yml up --build --detach
name: rueda

x-logging: &logging
  driver: json-file
  options: { max-size: 20m, max-file: "5" }

services:
  api:
    build:
      context: ..
      dockerfile: apps/api/Dockerfile
    env_file: ../apps/api/.env
    environment:
      DATABASE_URL: postgres://rueda:${POSTGRES_PASSWORD}@database:5432/rueda
      HOST: 0.0.0.0
      PORT: "3000"
      # The host's proxy connects through the gateway of the network below.
      TRUSTED_PROXIES: 172.28.213.1${TRUSTED_PROXIES:+,${TRUSTED_PROXIES}}
    # Loopback only: a reverse proxy on the host terminates TLS.
    ports:
      - "127.0.0.1:${PORT:-3000}:3000"
    depends_on:
      database:
        condition: service_healthy
    init: true
    logging: *logging
    cap_drop: [ALL]
    restart: unless-stopped
    # Longer than the server's shutdown timeout of 25 seconds.
    stop_grace_period: 30s

  database:
    image: postgres:17
    # Parallel queries and VACUUM can exceed the default of 64 MB.
    shm_size: 256mb
    logging: *logging
    environment:
      POSTGRES_USER: rueda
      POSTGRES_DB: rueda
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in apps/api/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=rueda"]
      interval: 5s
      retries: 12
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - { subnet: 172.28.213.0/24, gateway: 172.28.213.1 }

volumes:
  database:
