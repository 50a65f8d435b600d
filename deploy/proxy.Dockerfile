FROM node:22-bookworm-slim AS build
WORKDIR /repository
COPY . .
RUN npm ci --workspace @sutura/web --include-workspace-root && npm run build --workspace @sutura/web

FROM caddy:2.11
COPY deploy/Caddyfile /etc/caddy/Caddyfile
COPY --from=build /repository/apps/web/dist /srv
