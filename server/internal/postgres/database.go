// Package postgres provides the connection pool, transactions and migrations.
// The SQL is in queries/, and sqlc generates package db from it.
package postgres

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	gojson "github.com/goccy/go-json"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"readdress.app/server/internal/postgres/db"
)

// defaultPoolSize replaces pgx's one connection per core, which the job workers alone can occupy while they wait
// for commits. Four replicas fit in PostgreSQL's default of 100 connections.
const defaultPoolSize = 20

// Database runs queries on a connection pool.
type Database struct {
	*db.Queries
	Pool          *pgxpool.Pool
	jobInserter   *river.Client[pgx.Tx]
	sessionLoader loader[SessionCaller]
	detailLoader  loader[RequestDetail]
}

// Open connects to databaseURL and checks that the server answers.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultPoolSize
	}
	poolConfig.AfterConnect = registerTypes
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	// River announces one insert per queue and FetchCooldown. A job that is not announced waits for the next poll.
	jobInserter, err := river.NewClient(riverpgxv5.New(pool), &river.Config{FetchCooldown: river.FetchCooldownMin})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	d := &Database{Queries: db.New(pool), Pool: pool, jobInserter: jobInserter}
	d.sessionLoader.fetch, d.detailLoader.fetch = d.fetchSessionCallers, d.fetchRequestDetails
	return d, nil
}

// registerTypes makes timestamps independent of the process's time zone, passes UUIDs in binary form, and decodes
// jsonb with go-json, which takes a quarter of the time of encoding/json.
func registerTypes(_ context.Context, conn *pgx.Conn) error {
	pgxuuid.Register(conn.TypeMap())
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "jsonb",
		OID:   pgtype.JSONBOID,
		Codec: &pgtype.JSONBCodec{Marshal: json.Marshal, Unmarshal: gojson.Unmarshal},
	})
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close waits for the connections in use, and closes the pool.
func (d *Database) Close() { d.Pool.Close() }

// IsNotFound reports whether err comes from a single-row query that matched no row.
func IsNotFound(err error) bool { return errors.Is(err, pgx.ErrNoRows) }
