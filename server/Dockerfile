# Build from the repository's root: docker build -f server/Dockerfile -t tabelou .
FROM node:20-bookworm-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY contract/package.json contract/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace=server --include-workspace-root
COPY . .
RUN npm run build

FROM manifests
ENV NODE_ENV=production HOST=0.0.0.0
RUN npm ci --workspace=server --omit=dev \
  && npm cache clean --force \
  && install -d -o node -g node /var/lib/tabelou/photos
COPY server/migrations server/migrations
COPY --from=build /app/server/dist server/dist
USER node
EXPOSE 8443
# Under its default limit, V8 lets the heap grow to four times the live data between collections.
CMD ["node", "--max-old-space-size=1024", "server/dist/main.js"]
