FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run setup && npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
# For backup and restore; the database itself is DATABASE_URL.
RUN apt-get update \
  && apt-get install -y --no-install-recommends postgresql-15 \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/contact-center-*.tgz /tmp/
RUN npm install --global /tmp/contact-center-*.tgz && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:3000/api/health/ready').then((r) => process.exit(r.ok ? 0 : 1))"
ENTRYPOINT ["contact-center"]
CMD ["start"]
