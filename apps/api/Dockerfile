# Build from the repository root: docker build --file apps/api/Dockerfile .
FROM node:24-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
WORKDIR /app

# The workspace layout stays, because Node does not run TypeScript from inside node_modules.
COPY package.json package-lock.json .npmrc ./
COPY apps/api/package.json apps/api/
COPY packages/shared/package.json packages/shared/
RUN npm ci --workspace @rueda/api --workspace @rueda/shared --omit=dev --ignore-scripts && npm cache clean --force

COPY packages/shared/src packages/shared/src
COPY apps/api/migrations apps/api/migrations
COPY apps/api/src apps/api/src

USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--max-semi-space-size=8", "--max-old-space-size=1024", "--heap-growing-percent=30", "apps/api/src/server.ts"]
