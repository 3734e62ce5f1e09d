CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"reset_code_hash" text,
	"reset_expires_at" timestamp with time zone,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_id" uuid NOT NULL,
	"facility_id" uuid,
	"role" text DEFAULT 'student' NOT NULL,
	"display_name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"has_joined_class" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	"last_active_at" timestamp with time zone,
	CONSTRAINT "profiles_account" UNIQUE("auth_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"retired_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "class_students" (
	"class_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	CONSTRAINT "class_students_class_id_profile_id_pk" PRIMARY KEY("class_id","profile_id")
);
--> statement-breakpoint
CREATE TABLE "class_values" (
	"class_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"comparison_id" text NOT NULL,
	"subject" text NOT NULL,
	"key" text NOT NULL,
	"value" double precision NOT NULL,
	"unit" text NOT NULL,
	"first_value" double precision NOT NULL,
	"attempts" integer DEFAULT 1 NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "class_values_class_id_author_id_comparison_id_pk" PRIMARY KEY("class_id","author_id","comparison_id")
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"instructor_id" uuid NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"open" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"subjects" jsonb NOT NULL,
	"changes" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "classes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" uuid PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"target_region" text NOT NULL,
	"instructions" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"code" text PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"role" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lectures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"link_text" text NOT NULL,
	"url" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"trainer_id" uuid,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"class_id" uuid,
	"date" date NOT NULL,
	"dynamic_test" text,
	"side" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"trainer_id" uuid,
	"start" timestamp with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"attendance" text NOT NULL,
	"series_id" uuid
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"trainer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"birth_date" date NOT NULL,
	"sex" text,
	"reference_sex" text,
	"phone" text,
	"chart_notes" text NOT NULL,
	"consent" boolean NOT NULL,
	"consent_at" timestamp with time zone NOT NULL,
	"guardian_name" text,
	"first_registered_at" date NOT NULL,
	"deleted_at" timestamp with time zone,
	"deletion_id" uuid,
	"suggestion" jsonb NOT NULL,
	"revision" uuid NOT NULL,
	"assessment_count" integer NOT NULL,
	"search_text" text NOT NULL,
	"sort_name" text NOT NULL,
	"sessions_left" integer NOT NULL,
	"lapses_on" date NOT NULL,
	"first_package_ends_on" date,
	"renewed" boolean NOT NULL,
	"active_days" date[] NOT NULL,
	"booking_codes" integer[] NOT NULL,
	"derived_in_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"source" text NOT NULL,
	"region" text NOT NULL,
	"side" text NOT NULL,
	"severity" text NOT NULL,
	"description" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "injuries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"region" text NOT NULL,
	"side" text NOT NULL,
	"onset" date NOT NULL,
	"recovered" date,
	"notes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "landmarks" (
	"assessment_id" uuid NOT NULL,
	"key" text NOT NULL,
	"points" jsonb NOT NULL,
	"frame_ms" integer,
	"straighten_deg" double precision NOT NULL,
	CONSTRAINT "landmarks_assessment_id_key_pk" PRIMARY KEY("assessment_id","key")
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"assessment_id" uuid NOT NULL,
	"key" text NOT NULL,
	"value" double precision NOT NULL,
	"unit" text NOT NULL,
	"source" text NOT NULL,
	"mode" text,
	"painful" boolean NOT NULL,
	"readings" jsonb,
	"norm_low" double precision,
	"norm_high" double precision,
	"grade" text,
	CONSTRAINT "measurements_assessment_id_key_pk" PRIMARY KEY("assessment_id","key")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"assessment_id" uuid,
	"kind" text NOT NULL,
	"view" text,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_ms" integer,
	"page" integer,
	"created_at" timestamp with time zone NOT NULL,
	"storage_path" text NOT NULL,
	"uploaded" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"sessions" integer NOT NULL,
	"method" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"items" jsonb NOT NULL,
	"declined" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"assessment_id" uuid NOT NULL,
	"key" text NOT NULL,
	"severity_seen" text NOT NULL,
	"dismissed" boolean NOT NULL,
	"severity" text,
	"description" text,
	"cleared_on" date,
	"clearance_note" text NOT NULL,
	CONSTRAINT "reviews_assessment_id_key_pk" PRIMARY KEY("assessment_id","key")
);
--> statement-breakpoint
CREATE TABLE "rule_findings" (
	"id" text NOT NULL,
	"assessment_id" uuid NOT NULL,
	"source" text NOT NULL,
	"region" text NOT NULL,
	"side" text NOT NULL,
	"severity" text NOT NULL,
	"description" text NOT NULL,
	"code" text NOT NULL,
	"topic" text NOT NULL,
	"figures" jsonb NOT NULL,
	"rules_version" integer NOT NULL,
	CONSTRAINT "rule_findings_assessment_id_id_pk" PRIMARY KEY("assessment_id","id")
);
--> statement-breakpoint
CREATE TABLE "special_tests" (
	"assessment_id" uuid NOT NULL,
	"key" text NOT NULL,
	"region" text NOT NULL,
	"test_name" text NOT NULL,
	"side" text NOT NULL,
	"result" text NOT NULL,
	"pain" integer NOT NULL,
	"refers" boolean,
	CONSTRAINT "special_tests_assessment_id_key_pk" PRIMARY KEY("assessment_id","key")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"profile_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"expires_at" timestamp with time zone,
	CONSTRAINT "receipts_profile_id_write_id_pk" PRIMARY KEY("profile_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "record_marks" (
	"record_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"stamps" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "record_marks_record_id_client_id_pk" PRIMARY KEY("record_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_auth_id_accounts_id_fk" FOREIGN KEY ("auth_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_students" ADD CONSTRAINT "class_students_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_students" ADD CONSTRAINT "class_students_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_values" ADD CONSTRAINT "class_values_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_values" ADD CONSTRAINT "class_values_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_instructor_id_profiles_id_fk" FOREIGN KEY ("instructor_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lectures" ADD CONSTRAINT "lectures_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_trainer_id_profiles_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trainer_id_profiles_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_trainer_id_profiles_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "injuries" ADD CONSTRAINT "injuries_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "landmarks" ADD CONSTRAINT "landmarks_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rule_findings" ADD CONSTRAINT "rule_findings_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "special_tests" ADD CONSTRAINT "special_tests_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_marks" ADD CONSTRAINT "record_marks_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_facility" ON "profiles" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_profile" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "class_students_profile" ON "class_students" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "class_values_author" ON "class_values" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "classes_instructor" ON "classes" USING btree ("instructor_id");--> statement-breakpoint
CREATE INDEX "exercises_facility" ON "exercises" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "invites_facility" ON "invites" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "lectures_facility" ON "lectures" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "assessments_client" ON "assessments" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "assessments_trainer_date" ON "assessments" USING btree ("trainer_id","date");--> statement-breakpoint
CREATE INDEX "bookings_client" ON "bookings" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "bookings_trainer_start" ON "bookings" USING btree ("trainer_id","start");--> statement-breakpoint
CREATE INDEX "clients_trainer" ON "clients" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "clients_facility" ON "clients" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "clients_trainer_by_name" ON "clients" USING btree ("trainer_id","sort_name","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "clients_facility_by_name" ON "clients" USING btree ("facility_id","sort_name","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "clients_deleted" ON "clients" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "findings_client" ON "findings" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "findings_assessment" ON "findings" USING btree ("assessment_id");--> statement-breakpoint
CREATE INDEX "injuries_client" ON "injuries" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "media_client" ON "media" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "media_assessment" ON "media" USING btree ("assessment_id");--> statement-breakpoint
CREATE INDEX "payments_client" ON "payments" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "programs_client" ON "programs" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "receipts_expiry" ON "receipts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "record_marks_client" ON "record_marks" USING btree ("client_id");