#pragma once

#include <nlohmann/json.hpp>
#include <optional>

#include "analysis/tile_pyramid.hpp"
#include "compositing/layout/plane_mapping.hpp"
#include "core/error.hpp"
#include "core/job_context.hpp"
#include "core/panorama_geometry.hpp"
#include "core/rotation.hpp"

namespace cyclora {

NLOHMANN_JSON_SERIALIZE_ENUM(ErrorCode, {{ErrorCode::Internal, "internal"},
                                         {ErrorCode::Cancelled, "cancelled"},
                                         {ErrorCode::NoOverlap, "noOverlap"},
                                         {ErrorCode::NotEnoughStorage, "notEnoughStorage"},
                                         {ErrorCode::FileNotFound, "fileNotFound"},
                                         {ErrorCode::EmptyFile, "emptyFile"},
                                         {ErrorCode::DamagedFile, "damagedFile"},
                                         {ErrorCode::UnsupportedFormat, "unsupportedFormat"},
                                         {ErrorCode::ImageTooLarge, "imageTooLarge"},
                                         {ErrorCode::TooManyFrames, "tooManyFrames"},
                                         {ErrorCode::ProjectionUnavailable, "projectionUnavailable"},
                                         {ErrorCode::FormatLimitExceeded, "formatLimitExceeded"},
                                         {ErrorCode::WriteFailed, "writeFailed"},
                                         {ErrorCode::InvalidRequest, "invalidRequest"}})

NLOHMANN_JSON_SERIALIZE_ENUM(Stage, {{Stage::Reading, "reading"},
                                     {Stage::Matching, "matching"},
                                     {Stage::Aligning, "aligning"},
                                     {Stage::Fusing, "fusing"},
                                     {Stage::Seaming, "seaming"},
                                     {Stage::Blending, "blending"},
                                     {Stage::Saving, "saving"}})

NLOHMANN_JSON_SERIALIZE_ENUM(Projection, {{Projection::Equirectangular, "equirectangular"},
                                          {Projection::Cylindrical, "cylindrical"},
                                          {Projection::Planar, "planar"}})

NLOHMANN_DEFINE_TYPE_NON_INTRUSIVE(Pose, yawDeg, pitchDeg, rollDeg)

cv::Rect2d parseRect(const nlohmann::json& value);
PanoramaEdit parseEdit(const nlohmann::json& value);

nlohmann::json serializeError(const EngineError& error);
nlohmann::json serializeSize(cv::Size size);
nlohmann::json serializeRect(const cv::Rect2d& rect);
nlohmann::json serializeGeometry(const PanoramaGeometry& geometry);
nlohmann::json serializeTilePyramid(const TilePyramid& pyramid, const JobContext& context);

template <typename Value>
nlohmann::json serializeOptional(const std::optional<Value>& value) {
  return value ? nlohmann::json(*value) : nlohmann::json();
}

}  // namespace cyclora
