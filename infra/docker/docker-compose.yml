name: portico

services:
  api:
    build:
      context: ../..
      dockerfile: infra/docker/Dockerfile
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      # Safe because the port below is reachable only from the host, where nginx runs.
      TRUST_PROXY: 'true'
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
      - backups:/backups
    read_only: true
    tmpfs:
      - /tmp
    cap_drop:
      - ALL
    security_opt:
      - no-new-privileges:true
    logging:
      driver: local

volumes:
  data:
  backups:
