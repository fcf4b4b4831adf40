#include "api/requests.hpp"

#include <mutex>
#include <opencv2/core/utility.hpp>
#include <utility>

#include "api/json_conversion.hpp"
#include "api/request_handlers.hpp"

namespace cyclora {
namespace {

// Smaller advances are not reported.
constexpr double kMinProgressStep = 0.005;

RequestHandlers collectHandlers() {
  // runInParallel owns the threads; OpenCV's own pool would oversubscribe the cores.
  cv::setNumThreads(0);
  RequestHandlers handlers = getFileHandlers();
  handlers.merge(getRegistrationHandlers());
  handlers.merge(getCompositingHandlers());
  return handlers;
}

EngineError describeCurrentException() {
  try {
    throw;
  } catch (const EngineError& error) {
    return error;
  } catch (const nlohmann::json::exception& error) {
    return {ErrorCode::InvalidRequest, error.what()};
  } catch (const std::filesystem::filesystem_error& error) {
    const bool isDiskFull = error.code() == std::errc::no_space_on_device;
    return {isDiskFull ? ErrorCode::NotEnoughStorage : ErrorCode::WriteFailed, error.what()};
  } catch (const std::exception& error) {
    return {ErrorCode::Internal, error.what()};
  }
}

}  // namespace

std::string dispatchRequest(const RequestHandlers& handlers, const std::string& requestJson,
                            const JobContext& context) {
  nlohmann::json response;
  try {
    const nlohmann::json request = nlohmann::json::parse(requestJson);
    const std::string type = request.at("type");
    const auto handler = handlers.find(type);
    if (handler == handlers.end())
      throw EngineError(ErrorCode::InvalidRequest, "unknown request type: " + type);
    response = {{"result", handler->second(request.at("params"), context)}};
  } catch (const std::exception&) {
    response = {{"error", serializeError(describeCurrentException())}};
  }
  return response.dump(-1, ' ', false, nlohmann::json::error_handler_t::replace);
}

std::string executeRequest(const std::string& requestJson, const EngineEnvironment& environment,
                           std::shared_ptr<JobControl> control, const ProgressListener& listener) {
  static const RequestHandlers handlers = collectHandlers();
  std::mutex progressMutex;
  double reportedFraction = -1;
  const auto reportAscendingProgress = [&](Stage stage, double fraction) {
    const std::lock_guard lock(progressMutex);
    if (!listener || fraction < reportedFraction + kMinProgressStep) return;
    reportedFraction = fraction;
    listener(stage, fraction);
  };
  return dispatchRequest(handlers, requestJson,
                         JobContext(environment, std::move(control), reportAscendingProgress));
}

std::string getStageName(Stage stage) { return nlohmann::json(stage); }

}  // namespace cyclora
