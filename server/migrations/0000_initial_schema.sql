CREATE TYPE "public"."fuel" AS ENUM('flex', 'gasoline', 'ethanol', 'diesel', 'electric', 'hybrid', 'natural_gas');--> statement-breakpoint
CREATE TYPE "public"."vehicle_type" AS ENUM('car', 'motorcycle', 'truck');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'monthly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('buyer', 'seller');--> statement-breakpoint
CREATE TYPE "public"."vehicle_status" AS ENUM('draft', 'active', 'sold', 'archived');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "user_role" DEFAULT 'buyer' NOT NULL,
	"store_name" text,
	"store_website" text,
	"city_id" integer,
	"contact_phone" text,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"push_token" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "vehicle_status" DEFAULT 'draft' NOT NULL,
	"type" "vehicle_type" NOT NULL,
	"brand" text,
	"model" text,
	"version" text,
	"fipe_code" text,
	"model_year" smallint,
	"zero_km" boolean DEFAULT false NOT NULL,
	"km" integer,
	"colour" text,
	"fuel" "fuel",
	"plate" text,
	"asking_price_centavos" bigint,
	"purchase_cost_centavos" bigint,
	"extra_costs_centavos" bigint DEFAULT 0 NOT NULL,
	"sale_price_centavos" bigint,
	"acquired_at" date,
	"sold_at" date,
	"description" text DEFAULT '' NOT NULL,
	"city_id" integer,
	"cover_storage_key" text,
	"source_url" text,
	"source_key" text,
	"published_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "vehicles_active_is_complete" CHECK (status <> 'active' or (num_nulls(brand, model, model_year, km, city_id, asking_price_centavos, cover_storage_key, published_at) = 0 and asking_price_centavos > 0)),
	CONSTRAINT "vehicles_sold_has_sale" CHECK (status <> 'sold' or num_nulls(sold_at, sale_price_centavos) = 0)
);
--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vehicles_owner_index" ON "vehicles" USING btree ("owner_id","status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_source_index" ON "vehicles" USING btree ("owner_id","source_key") WHERE "vehicles"."source_key" is not null;