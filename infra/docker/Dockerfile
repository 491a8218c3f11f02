# The build context is the repository root.

# The full image has the compiler that better-sqlite3 needs if no prebuilt binary matches.
FROM node:24-bookworm AS dependencies
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY apps/api/package.json apps/api/
COPY packages/core/package.json packages/core/
RUN npm ci --omit=dev --workspace apps/api --workspace packages/core

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=dependencies /app ./
COPY apps/api/audio apps/api/audio
COPY packages/core/src packages/core/src
COPY apps/api/src apps/api/src
RUN install --directory --owner node --group node --mode 700 /data /backups

USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATABASE_PATH=/data/portico.sqlite
EXPOSE 3000
HEALTHCHECK --interval=30s --timeout=5s --start-period=15s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then((response) => process.exit(response.ok ? 0 : 1))"]
# Node 24's default semi-space is larger, which raises resident memory under load.
CMD ["node", "--max-semi-space-size=16", "--require", "tsx/cjs", "apps/api/src/index.ts"]
