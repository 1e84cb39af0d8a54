# From the repository's root: docker build -f deploy/Dockerfile -t resident .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack && mv resident-*.tgz /resident.tgz

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/resident.tgz,target=/resident.tgz \
  npm install --global /resident.tgz && npm cache clean --force && install -d -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/livez`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["resident"]
CMD ["serve"]
