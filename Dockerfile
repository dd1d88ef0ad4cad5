FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build

FROM node:22-slim
WORKDIR /waxfold
COPY --from=build /source/dist .
RUN npm install && npm cache clean --force && install -d -o node /blobs
ENV HOST=0.0.0.0 BLOB_DIR=/blobs
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/ready').then(reply => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "main.js"]
